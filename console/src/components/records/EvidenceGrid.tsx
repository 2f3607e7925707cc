import { Anchor, Center, Image, Paper, SimpleGrid } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import type { Attachment } from '@pindocket/contract';
import { IoDocumentTextOutline, IoMicOutline, IoVideocamOutline } from 'react-icons/io5';
import { Stamp } from './Stamp';

interface Props {
  attachments: Attachment[];
}

const HEIGHT = 136;

function captionOf({ type, signerName, annotatedFrom, fileName }: Attachment): string {
  if (signerName) return `Signed by ${signerName}`;
  if (annotatedFrom) return 'Annotated photo';
  return (type === 'document' && fileName) || upperFirst(type);
}

function pictureOf({ type, url, thumbUrl }: Attachment) {
  if (type === 'signature') return <Image src={url} alt="" h={HEIGHT} fit="contain" bg="white" />;
  // Never cropped: what was circled may lie at the edge.
  if (thumbUrl) return <Image src={thumbUrl} alt="" h={HEIGHT} fit="contain" />;
  const Icon =
    { audio: IoMicOutline, video: IoVideocamOutline }[type as string] ?? IoDocumentTextOutline;
  return (
    <Center h={HEIGHT}>
      <Icon size={40} aria-hidden />
    </Center>
  );
}

export function EvidenceGrid({ attachments }: Props) {
  return (
    <SimpleGrid role="list" minColWidth={180}>
      {attachments.map((attachment) => {
        const { id, url, createdByName, capturedAt, createdAt, late } = attachment;
        return (
          <div key={id} role="listitem">
            <Anchor href={url} target="_blank" size="sm" fw={500} className="written">
              <Paper withBorder mb={6} bg="var(--page)" style={{ overflow: 'hidden' }}>
                {pictureOf(attachment)}
              </Paper>
              {captionOf(attachment)}
            </Anchor>
            <Stamp by={createdByName} capturedAt={capturedAt} receivedAt={createdAt} late={late} />
          </div>
        );
      })}
    </SimpleGrid>
  );
}
