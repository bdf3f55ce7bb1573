import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { App } from '../App';
import { formatPickerValue, parsePickerValue } from '../dev/fakes/pickerValue';
import { flushPromises, launchStore } from './launchStore';

function TextTimePicker(props) {
  return (
    <TextInput
      aria-label={props.label}
      value={formatPickerValue(props)}
      onChangeText={text => props.onChange(parsePickerValue(text, props))}
    />
  );
}

/** Runs `action`, then lets promises and one animation frame finish. */
export async function runAndFlush(action = () => {}) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  await act(async () => void jest.advanceTimersByTime(20));
}

/** Renders the whole app on fakes. The parameters are those of `launchStore`. */
export async function renderApp(scenario, options) {
  jest.useFakeTimers();
  const app = await launchStore(scenario, options);
  render(
    <App
      store={app.store}
      services={app.services}
      TimePicker={TextTimePicker}
    />,
  );
  await runAndFlush();
  return {
    ...app,
    dispatch: action => runAndFlush(() => app.dispatch(action)),
    advanceClock: durationMs => runAndFlush(() => app.advanceClock(durationMs)),
    setForeground: isForeground =>
      runAndFlush(() => app.setForeground(isForeground)),
  };
}

export function pressControl(name, role = 'button') {
  return runAndFlush(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function typeText(label, text) {
  return runAndFlush(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}
