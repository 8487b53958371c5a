import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';

export function LegalScreen({ document }: { document: 'privacy' | 'terms' }): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen contentClassName="gap-6 px-5 pt-5">
      {t(`legal.${document}.sections`, { returnObjects: true }).map(({ heading, body }) => (
        <View key={heading} className="gap-1.5">
          <Text role="heading" className="font-bold text-lg">
            {heading}
          </Text>
          <Text className="text-muted">{body}</Text>
        </View>
      ))}
    </Screen>
  );
}
