import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { androidBackButton } from '../../../jest/android-back';
import { Button } from './button';
import { Sheet } from './sheet';
import { SheetHost } from './sheet-host';

function Opener({ title, children }: { title: string; children?: React.ReactNode }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setOpen(true)} />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}

test('the back button closes one sheet at a time, and only the top one is in reach', async () => {
  const pressBack = androidBackButton();
  render(
    <SheetHost>
      <Opener title="Entry">
        <Opener title="Product" />
      </Opener>
    </SheetHost>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Open Entry' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open Product' }));
  await screen.findByRole('heading', { name: 'Product' });
  expect(screen.queryByRole('heading', { name: 'Entry' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Open Entry' })).toBeNull();

  expect(pressBack()).toBe(true);
  expect(screen.queryByRole('heading', { name: 'Product' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Entry' })).toBeOnTheScreen();

  expect(pressBack()).toBe(true);
  expect(screen.getByRole('button', { name: 'Open Entry' })).toBeOnTheScreen();
  expect(pressBack()).toBe(false);
});
