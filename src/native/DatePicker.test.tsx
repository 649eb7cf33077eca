import {fireEvent, render, screen} from '@testing-library/react-native';

import {DatePicker} from './DatePicker';
import {setPlatform} from './test/platform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const {default: DateTimePicker, DateTimePickerAndroid} = jest.requireMock(
  '@react-native-community/datetimepicker',
);

const props = {
  initialDate: '2028-02-29',
  labels: {title: 'Due date', confirm: 'Done', cancel: 'Cancel'},
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};
const selectedDate = new Date(2028, 2, 1, 23, 30);

beforeEach(() => jest.clearAllMocks());

describe('on android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    setPlatform('android');
    render(<DatePicker {...props} />);
  });

  it('opens at local midnight of initialDate', () => {
    expect(getDialogOptions().value).toEqual(new Date(2028, 1, 29));
  });

  it('confirms the local calendar date', () => {
    getDialogOptions().onValueChange({}, selectedDate);
    expect(props.onConfirm).toHaveBeenCalledWith('2028-03-01');
  });

  it('does not reopen when its callbacks change', () => {
    screen.rerender(<DatePicker {...props} onConfirm={jest.fn()} onCancel={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on ios', () => {
  beforeEach(() => {
    setPlatform('ios');
    render(<DatePicker {...props} />);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, selectedDate);
  });

  it('confirms the local calendar date', () => {
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
    expect(props.onConfirm).toHaveBeenCalledWith('2028-03-01');
  });

  it('discards the selection on cancel', () => {
    fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));
    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
