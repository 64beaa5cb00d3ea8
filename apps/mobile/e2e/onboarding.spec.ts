import { radio, toggle } from './support/controls';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import { signIn, textbox } from './support/sign-in';

test('acceptance 1: a fresh sign-in and onboarding end on an empty Home', async ({
  page,
  server,
}) => {
  await signIn(page, server, 'fresh@example.com');
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
  await textbox(page, 'Display name').fill('Fresh');
  await textbox(page, 'Handle').fill('fresh');
  await button(page, 'Continue').click();
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await button(page, 'Skip for now').click();
  await expect(page.getByText('Step 3 of 3')).toBeVisible();
  await button(page, 'Skip for now').click();

  await expect(page).toHaveURL('/paywall');
  await expect(page.getByText(/free trial/i).first()).toBeVisible();
  await button(page, 'Not now').click();
  await expect(page.getByLabel('0 pouches today')).toBeVisible();
  await expect(page.getByText('No logs yet — tap Log pouch')).toBeVisible();
});

test.describe('on a Swedish phone', () => {
  test.use({ locale: 'sv-SE', timezoneId: 'Europe/Stockholm' });

  test('onboarding explains bad input, resumes, and stores all three steps', async ({
    page,
    server,
  }) => {
    await server.signUp({ handle: 'taken' });
    const user = await server.signUp({ handle: null, displayName: '' });
    await signIn(page, server, user.email);

    await button(page, 'Continue').click();
    await expect(page.getByText('Enter your name.')).toBeVisible();
    await textbox(page, 'Display name').fill(' Åsa ');
    await textbox(page, 'Handle').fill('åsa');
    await expect(page.getByText(/only the letters a to z/)).toBeVisible();
    await textbox(page, 'Handle').fill('Taken');
    await expect(page.getByText('That handle is taken. Try another.')).toBeVisible();
    await textbox(page, 'Handle').fill('@Asa_1');
    await expect(page.getByText('@asa_1 is available.')).toBeVisible();
    await server.signUp({ handle: 'asa_1' });
    await button(page, 'Continue').click();
    await expect(page.getByText('That handle is taken. Try another.')).toBeVisible();
    await textbox(page, 'Handle').fill('@Asa_2');
    await button(page, 'Continue').click();

    await expect(page.getByText('Step 2 of 3')).toBeVisible();
    await page.reload();
    await button(page, 'Helwit').click();
    await radio(page, /^Helwit Blueberry Medium/).click();
    await textbox(page, 'Price per can').fill('$6');
    await textbox(page, 'Pouches per can').fill('51');
    await button(page, 'Continue').click();
    await expect(page.getByText(/“\$” is not SEK/)).toBeVisible();
    await expect(page.getByText(/whole number from 1 to 50/)).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await expect(textbox(page, 'Price per can')).toHaveValue('$6');
    await textbox(page, 'Price per can').fill('49,50 kr');
    await textbox(page, 'Pouches per can').fill('20');
    await button(page, 'Continue').click();

    await textbox(page, 'Daily limit').fill('-3');
    await toggle(page, 'Step down').click();
    await textbox(page, 'Every').fill('0');
    await button(page, 'Set goal').click();
    await expect(page.getByText(/daily limit must be a whole number from 0/)).toBeVisible();
    await expect(page.getByText(/between steps must be a whole number from 1/)).toBeVisible();
    await textbox(page, 'Daily limit').fill('12');
    await textbox(page, 'Every').fill('5');
    await button(page, 'Set goal').click();

    await expect(page).toHaveURL('/paywall');
    expect((await user.call('GET', '/me')).body).toMatchObject({
      profile: {
        displayName: 'Åsa',
        handle: 'asa_2',
        currency: 'SEK',
        timezone: 'Europe/Stockholm',
        defaultProductId: expect.any(String),
      },
      products: [{ price: { pricePerCan: '49.500000', pouchesPerCan: 20, currency: 'SEK' } }],
      goals: [{ plans: [{ target: 12, stepDown: 1, stepEveryDays: 5 }] }],
    });
  });
});
