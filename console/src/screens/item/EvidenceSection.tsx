import { Button, FileButton } from '@mantine/core';
import { type ItemDetails, LIMITS, routes } from '@pindocket/contract';
import { IoCloudUploadOutline } from 'react-icons/io5';
import { request } from '@/api/client';
import { EvidenceGrid } from '@/components/records/EvidenceGrid';
import { Section } from '@/components/ui/Section';
import { useCommand } from '@/hooks/useCommand';
import { newClientId } from '@/hooks/useRepeatKey';

interface Props {
  details: ItemDetails;
}

export function EvidenceSection({ details: { item, rights, attachments } }: Props) {
  const uploading = useCommand(async (file: File) => {
    if (file.size > LIMITS.uploadBytes)
      throw new Error(`A file may hold at most ${LIMITS.uploadBytes / 2 ** 20} MB`);
    const type = file.type.startsWith('image/') ? 'photo' : 'document';
    await request(routes.uploadAttachment, {
      params: { id: item.id },
      parts: { id: newClientId(), type, file },
    });
    return `${file.name} is attached`;
  });

  return (
    <Section
      title="Attachments"
      description={attachments.length === 0 && 'No photos, signatures or documents yet.'}
      action={
        rights.contribute && (
          <FileButton
            key={uploading.submittedAt}
            onChange={(file) => file && uploading.mutate(file)}
          >
            {(props) => (
              <Button
                variant="default"
                size="xs"
                leftSection={<IoCloudUploadOutline size={16} />}
                loading={uploading.isPending}
                {...props}
              >
                Upload a document
              </Button>
            )}
          </FileButton>
        )
      }
    >
      {attachments.length > 0 && <EvidenceGrid attachments={attachments} />}
    </Section>
  );
}
