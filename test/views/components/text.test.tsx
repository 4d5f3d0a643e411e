import { renderAsync, screen } from '@testing-library/react-native';

import { ThemeContext } from '~/hooks/useTheme';
import { Text } from '~/views/components/Text';
import { TextInput } from '~/views/components/TextInput';

it('leaves the scaling of text to the system', async () => {
  await renderAsync(
    <ThemeContext value={{ themeName: 'classic', fontScale: 2 }}>
      <Text>Camp</Text>
    </ThemeContext>,
  );

  expect(screen.getByText('Camp')).toHaveStyle({ fontSize: 16 });
  expect(screen.getByText('Camp')).not.toHaveProp('allowFontScaling', false);
});

it('limits text to 200% by default', async () => {
  await renderAsync(<Text>Camp</Text>);

  expect(screen.getByText('Camp')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('passes an input’s limit to the system', async () => {
  await renderAsync(<TextInput value="Camp" maxFontScale={1.2} />);

  expect(screen.getByDisplayValue('Camp')).toHaveProp(
    'maxFontSizeMultiplier',
    1.2,
  );
});
