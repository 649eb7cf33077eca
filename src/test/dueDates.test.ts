import {addCalendarMonths} from '@keelmark/core';
import {act, screen, waitFor} from '@testing-library/react-native';
import {Keyboard} from 'react-native';

import {buildCertificate, getRelativeDate} from '../../dev/fakeApi/seed/builders';
import {SEED_IDS} from '../../dev/fakeApi/seed/seedConstants';
import {expectText, launchSignedIn, pressControl} from './support/appDriver';
import {api, device, findOwner, setUpTestContext} from './support/testContext';

setUpTestContext();

beforeEach(() => {
  Object.assign(api.tables, {periodicalSurveys: [], recommendations: []});
  api.tables.certificates = [
    [SEED_IDS.albatross, 'Permit A', getRelativeDate(-3)],
    [SEED_IDS.albatross, 'Permit B', getRelativeDate(10)],
    [SEED_IDS.bittern, 'Permit C', getRelativeDate(20)],
    [SEED_IDS.bittern, 'Permit D', addCalendarMonths(getRelativeDate(0), 3)],
    [SEED_IDS.albatross, 'Permit E', getRelativeDate(93)],
  ].map(([shipId, title, expiryDate]) => buildCertificate({shipId, title, expiryDate}));
});

async function applyFilter(name) {
  await expectText('5 items');
  await pressControl('button', 'Filter');
  await pressControl('checkbox', name);
  await pressControl('button', /^Show \d+ item/);
}

function expectTitles(expected) {
  return waitFor(() =>
    expect(
      screen
        .getAllByText(/^Permit/)
        .map(({props}) => props.children)
        .sort(),
    ).toEqual(expected),
  );
}

test('a period keeps the overdue items and those due by its last day', async () => {
  await launchSignedIn('/due');

  await applyFilter('3 months');

  await expectTitles(['Permit A', 'Permit B', 'Permit C', 'Permit D']);
});

test('a reminder for several ships opens its own items, whatever the earlier filter', async () => {
  findOwner().remindersOn = true;
  const {displayNotification, emitTap} = device.notifications;
  await launchSignedIn('/due');
  await applyFilter('Overdue');
  await waitFor(() => expect(displayNotification).toHaveBeenCalled());

  act(() => emitTap(displayNotification.mock.calls[0][0].link));

  await expectTitles(['Permit B', 'Permit C']);
});

test('the timeline shows a ship as overdue when the filter hides its overdue item', async () => {
  await launchSignedIn('/due');
  await applyFilter('OK');

  await pressControl('radio', 'Timeline');

  expect((await screen.findAllByTestId('timeline-row')).at(-1)).toHaveTextContent(
    /^Albatross.*Overdue$/,
  );
});

test('Fleet lists ships of one state by their earliest due date', async () => {
  api.tables.certificates[2].expiryDate = getRelativeDate(-9);

  await launchSignedIn('/fleet');

  expect((await screen.findAllByTestId('ship-card'))[0]).toHaveTextContent(/Bittern/);
});

test('opening a sheet dismisses the keyboard', async () => {
  await launchSignedIn('/due');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressControl('button', 'Filter');

  expect(dismiss).toHaveBeenCalled();
});
