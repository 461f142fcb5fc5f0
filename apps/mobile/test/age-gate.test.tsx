import { easternDay } from '@overline/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { useAge } from '../src/store/age';
import { renderApp } from './support/render-app';
import { server } from './support/server';

const today = easternDay(Date.now());
const thisYear = Number(today.slice(0, 4));
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const storedAge = async () => JSON.parse((await AsyncStorage.getItem('overline.age'))!).state;

async function answer(year: number | string, path = '/') {
  await renderApp(path, { ageConfirmed: false });
  fireEvent.changeText(screen.getByLabelText('Birth year'), String(year));
  press('Continue');
}

test('an adult passes to the tabs, and only the fact is kept', async () => {
  await answer(thisYear - 19);
  expect(await screen.findByRole(/tab|button/, { name: 'Football' })).toBeSelected();
  expect(await storedAge()).toEqual({ ageConfirmed: true, blockedUntil: null });
});

test('a link is held at the gate, then followed, and has a way back', async () => {
  await answer(1990, '/no-such-page');
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  press('Back');
  expect(await screen.findByRole(/tab|button/, { name: 'Football' })).toBeOnTheScreen();
});

test('a 17-year-old is blocked until next year, and nothing is fetched', async () => {
  await answer(thisYear - 17, '/trends');
  expect(screen.getByText('Overline is for adults')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Birth year')).toBeNull();
  expect(await storedAge()).toEqual({ ageConfirmed: false, blockedUntil: `${thisYear + 1}-01-01` });
  expect(server.received).toEqual([]);
});

test('a block ends on the day the person can be 18', async () => {
  useAge.setState({ blockedUntil: today });
  await renderApp('/', { ageConfirmed: false });
  expect(screen.getByLabelText('Birth year')).toBeOnTheScreen();
});

test.each([
  ['Yes, I’m 18', 'Football'],
  ['Not yet', 'Overline is for adults'],
])('in the year of turning 18, "%s" decides', async (reply, shown) => {
  await answer(thisYear - 18);
  press(reply);
  expect(await screen.findByText(shown)).toBeOnTheScreen();
});

test('a mistyped year is explained and kept', async () => {
  await answer('199');
  expect(screen.getByRole('alert')).toHaveTextContent(/like 1990/);
  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('199');
});
