import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from '@/components/ui/text';
import {ApiError} from '../api/ApiError';
import {QueryView, type QueryState} from './QueryView';

const error = new ApiError(503, {error: {code: 'busy', message: 'The server is busy.'}});

function show(state: Partial<QueryState<string>>) {
  const query: QueryState<string> = {
    data: undefined,
    error: null,
    fetchStatus: 'idle',
    refetch: jest.fn(),
    ...state,
  };
  render(<QueryView query={query}>{route => <Text>{route}</Text>}</QueryView>);
  return query;
}

test('saved data shows even when offline after a failed refresh', () => {
  show({data: 'CX142', error: ApiError.unreachable()});
  expect(screen.getByText('CX142')).toBeOnTheScreen();
});

test('offline with nothing saved says so', () => {
  show({error: ApiError.unreachable()});
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a failure gives its reason and can be tried again', () => {
  const {refetch} = show({error});
  expect(screen.getByText(error.message)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(refetch).toHaveBeenCalledTimes(1);
});
