import { FakeDateTimePicker } from '../fakes/DateTimePicker';

function BrowserInput({ mode, maximumDate, onChangeText, ...inputProps }) {
  return (
    <input
      {...inputProps}
      type={mode}
      max={maximumDate}
      onChange={(event) => onChangeText(event.target.value)}
      style={{ marginTop: 8, padding: 12, border: 'none', borderRadius: 8, fontSize: 17 }}
    />
  );
}

export function BrowserDateTimePicker(props) {
  return <FakeDateTimePicker {...props} Input={BrowserInput} />;
}
