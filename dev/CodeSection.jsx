import { useState } from 'react';
import { View } from 'react-native';
import {
  AppButton,
  FilterChip,
  ListRow,
  SectionTitle,
  showToast,
  TextField,
} from '../components/common';
import { cameraOptions, pasteCode } from './adapters/pasteCamera';
import useDevList from './useDevList';

export default function CodeSection({ onDone }) {
  const codes = useDevList('codes');
  const [text, setText] = useState('');
  const [isSimulated, setIsSimulated] = useState(cameraOptions.isSimulated);

  function scanCode(code) {
    if (!pasteCode(code)) showToast('error', 'Open a scanner first.');
    onDone();
  }

  function toggleSimulation() {
    Object.assign(cameraOptions, { isSimulated: !isSimulated });
    setIsSimulated(!isSimulated);
  }

  return (
    <View>
      <SectionTitle>Scan without a camera</SectionTitle>
      <FilterChip
        label="Open scanners with the camera off"
        selected={isSimulated}
        onPress={toggleSimulation}
      />
      <TextField label="Code" value={text} onChangeText={setText} />
      <AppButton label="Scan" variant="text" onPress={() => scanCode(text)} />
      {codes.map(({ label, code }) => (
        <ListRow key={code} title={label} onPress={() => scanCode(code)} />
      ))}
    </View>
  );
}
