import { Linking } from 'react-native';

import { formatPhone } from '@haulbook/data';

import { Row } from '@app/components';

interface Props {
  contact: { name: string; phone: string };
  subtitle?: string;
}

export function CallRow({ contact: { name, phone }, subtitle }: Props) {
  return (
    <Row
      icon="phone"
      title={formatPhone(phone)}
      tone="accent"
      subtitle={subtitle}
      accessibilityLabel={`Call ${name}, ${formatPhone(phone)}`}
      onPress={() => Linking.openURL(`tel:${phone}`)}
    />
  );
}
