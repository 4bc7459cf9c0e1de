import { useState } from 'react';

import { Button, Screen, Sheet, Text } from '..';

export default { title: 'Sheet' };

export function Over() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Consignee" onClose={() => setOpen(false)}>
          <Screen title="Consignee">
            <Text>Any screen can go here.</Text>
          </Screen>
        </Sheet>
      )}
    </>
  );
}
