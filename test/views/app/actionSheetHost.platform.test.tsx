import { renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { useActionMenu, type Menu } from '~/hooks/useActionMenu';
import { createI18n } from '~/lib/i18n';
import { ActionSheetHost } from '~/views/app/ActionSheetHost';
import { Button } from '~/views/components/Button';
import {
  advanceTime,
  chooseMenuAction,
  PhoneFrame,
  pressButton,
} from '~test/support/app';

const MenuButton = ({ onDelete }: { onDelete: () => void }) => {
  const showMenu = useActionMenu();
  const confirmation: Menu = {
    actions: [{ label: 'Delete', icon: 'trash', onPress: onDelete }],
  };
  const menu: Menu = {
    actions: [
      { label: 'Remove', icon: 'trash', onPress: () => showMenu(confirmation) },
    ],
  };

  return <Button label="More" onPress={() => showMenu(menu)} />;
};

async function openMenu(onDelete = () => {}) {
  jest.useFakeTimers();
  await renderAsync(
    <I18nextProvider i18n={createI18n('en')}>
      <ActionSheetHost>
        <MenuButton onDelete={onDelete} />
      </ActionSheetHost>
    </I18nextProvider>,
    { wrapper: PhoneFrame },
  );
  await pressButton('More');
  await advanceTime(300);
}

it('opens a confirmation from a row of a menu', async () => {
  const onDelete = jest.fn();
  await openMenu(onDelete);

  await chooseMenuAction('Remove');
  await chooseMenuAction('Delete');

  expect(onDelete).toHaveBeenCalledTimes(1);
});

it('hides the app from a screen reader while a sheet is open', async () => {
  await openMenu();

  expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});

it('returns to the app after Cancel', async () => {
  await openMenu();

  await chooseMenuAction('Cancel');

  expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
});

it('keeps the app outside the view whose flattening the library toggles', async () => {
  await openMenu();

  const toggledView = screen.UNSAFE_getByProps({
    importantForAccessibility: 'no-hide-descendants',
  });

  expect(toggledView.findAllByType(MenuButton)).toEqual([]);
});

it('keeps the app in a view that Android never flattens', async () => {
  await openMenu();

  expect(
    screen.getByTestId('app-content', { includeHiddenElements: true }),
  ).toHaveProp('collapsable', false);
});
