import { Button, dialogs, Group, Text } from '@app/components';
import { shareLink } from '@app/platform/share';

interface Props {
  title: string;
  url: string;
  note: string;
}

/** The server keeps only a hash of the link, so this is the one chance to send it. */
export function SecretLink({ title, url, note }: Props) {
  async function share() {
    if ((await shareLink(url)).wasCopied) dialogs.toast('Link copied');
  }
  return (
    <Group title={title} footer={note} padded>
      <Text mono selectable variant="caption">
        {url}
      </Text>
      <Button icon="export-variant" label="Share link" onPress={share} />
    </Group>
  );
}
