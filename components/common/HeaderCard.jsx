import { View } from 'react-native';

/** The dark card with the ring in its corner. Top rows need `pr-20` to clear it. */
export default function HeaderCard({ className = '', children }) {
  return (
    <View
      className={`overflow-hidden rounded-sheet bg-primary p-5 ${className}`}
    >
      <View className="absolute -right-[76px] -top-[92px] h-[176px] w-[176px] rounded-full border-[25px] border-accent" />
      {children}
    </View>
  );
}
