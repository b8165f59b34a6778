import { ScrollView } from 'react-native';

/** A scrolling line of FilterChips, placed edge to edge. */
export default function ChipBar({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
