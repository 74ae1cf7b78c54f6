import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import { openBuilder, openEmptyBuilder } from '../../tests/support/app/avatarSteps';
import { enterText, pressControl } from '../../tests/support/app/renderApp';

it('names the range of a height outside it and starts no job', async () => {
  const { services } = await openBuilder();

  await enterText('Height', '250');
  await pressControl('Make my avatar, 10 tokens');

  expect(await screen.findByText('Enter a height from 100 to 220 cm.')).toBeOnTheScreen();
  expect(services.functions.listRequests(startAiJobCallable)).toEqual([]);
});

it('starts no job with the previous photo while a new one is decoded', async () => {
  const { services } = await openBuilder();
  services.imageProcessor.resizeImage.mockReturnValue(new Promise(() => undefined));

  await pressControl('Pick from photos');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Make my avatar, 10 tokens' })).toBeDisabled(),
  );
});

it('asks before it drops a typed value', async () => {
  await openEmptyBuilder();
  await enterText('Weight', '71');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('71');
});

it.each([
  ['Height', `5'7"`, '170'],
  ['Weight', '62,5', '62.5'],
])('normalises the %s %s to %s', async (label, typedText, expectedText) => {
  await openEmptyBuilder();
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, '');

  await userEvent.type(input, typedText);

  expect(input).toHaveDisplayValue(expectedText);
});
