import { View } from "react-native";

import Text from "@/components/ui/Text";

interface StepTitleProps {
  title: string;
  help: string;
}

export default function StepTitle({ title, help }: StepTitleProps) {
  return (
    <View className="gap-1 py-2">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="muted">{help}</Text>
    </View>
  );
}
