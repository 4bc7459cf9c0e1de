import { Columns, dialogs, Footer, Group, Row, Screen } from '..';

export default {
  title: 'Columns',
  parameters: { placement: { tab: { title: 'Billing' } } },
};

const onPress = () => dialogs.toast('Pressed');

export const Reconciliation = () => (
  <Screen
    footer={
      <Footer
        label="Reconciled up to 30 Nov"
        value="3 payments to match"
        action={{ label: 'Mark period reconciled', disabled: true, onPress }}
      />
    }
  >
    <Columns>
      <Group
        title="Suggested matches"
        action={{ label: 'Accept all', onPress }}
      >
        <Row
          title="₹5,900.00 → INV-47"
          subtitle="The reference names this invoice"
          actions={[{ label: 'Match', onPress }]}
        />
      </Group>
      <Group title="Mismatches">
        <Row
          icon="flag"
          iconTone="warning"
          title="Possible duplicate receipt"
          subtitle="Summit Pharma · ₹2,000.00 twice on 30 Dec"
          actions={[
            { label: 'Reverse', onPress },
            { label: 'Accept', onPress },
          ]}
        />
      </Group>
    </Columns>
  </Screen>
);
