import { renderAsync, screen } from '@testing-library/react-native';

import { useToast, type Toast } from '~/hooks/useToast';
import { Button } from '~/views/components/Button';
import { ToastProvider } from '~/views/components/ToastProvider';
import { advanceTime, PhoneFrame, pressButton } from '~test/support/app';

const ToastButton = ({ toast }: { toast: Toast }) => {
  const showToast = useToast();

  return <Button label="Save" onPress={() => showToast(toast)} />;
};

async function showToast(toast: Toast) {
  jest.useFakeTimers();
  await renderAsync(
    <ToastProvider>
      <ToastButton toast={toast} />
    </ToastProvider>,
    { wrapper: PhoneFrame },
  );
  await pressButton('Save');
}

it('limits a message with a long name to four lines', async () => {
  const message = `Saved ${'Llanfair '.repeat(50)}`;

  await showToast({ message });

  expect(screen.getByText(message)).toHaveProp('numberOfLines', 4);
});

it('hides a message after 4 s', async () => {
  await showToast({ message: 'Saved' });

  await advanceTime(4000, 1000);

  expect(screen.queryByText('Saved')).toBeNull();
});

it('keeps a message with an action for longer', async () => {
  await showToast({
    message: 'Saved',
    action: { label: 'Undo', onPress: jest.fn() },
  });

  await advanceTime(7000, 1000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
