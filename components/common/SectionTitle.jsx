import AppText from './AppText';

export default function SectionTitle({ children }) {
  return (
    <AppText role="heading" variant="rowTitle" className="pt-2">
      {children}
    </AppText>
  );
}
