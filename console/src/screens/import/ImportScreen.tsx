import { FileInput, Select, SimpleGrid } from '@mantine/core';
import { LIMITS } from '@pindocket/contract';
import { useState } from 'react';
import { IoCloudUploadOutline, IoDocumentOutline } from 'react-icons/io5';
import { useSearchParams } from 'react-router';
import { Empty } from '@/components/ui/Empty';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/hooks/useSession';
import { counted } from '@/utils/format';
import { namedOptions } from '@/utils/options';
import { FileImport } from './FileImport';

export function ImportScreen() {
  const { services } = useSession();
  const [address, setAddress] = useSearchParams();
  const [file, setFile] = useState<File | null>(null);
  const service = services.find(({ id }) => id === address.get('service'));

  return (
    <Page
      narrow
      title="Import"
      description="Create and update items from a spreadsheet. Nothing is written until you have seen the preview."
    >
      <Section>
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <Select
            label="Service"
            placeholder="Choose a service"
            data={namedOptions(services)}
            value={service?.id ?? null}
            onChange={(id) => id && setAddress({ service: id }, { replace: true })}
          />
          <FileInput
            label="File"
            placeholder="Choose a file"
            accept=".csv,.tsv,.txt,.xlsx,.xlsm"
            leftSection={<IoDocumentOutline aria-hidden />}
            value={file}
            onChange={setFile}
            // Choosing the same file again, after mending it, must count as a change.
            fileInputProps={{ onClick: (event) => (event.currentTarget.value = '') }}
          />
        </SimpleGrid>
      </Section>
      {service && file ? (
        <FileImport
          key={[service.id, file.name, file.size, file.lastModified].join()}
          service={service}
          file={file}
          onFinished={() => setFile(null)}
        />
      ) : (
        <Section>
          <Empty
            icon={IoCloudUploadOutline}
            title={services.length > 0 ? 'Choose a service and a file' : 'Add a service first'}
            hint={`CSV or XLSX with a row of column names, up to ${counted(LIMITS.importRows, 'row')} or ${LIMITS.importBytes / 2 ** 20} MB.`}
          />
        </Section>
      )}
    </Page>
  );
}
