import { Button, DownloadTrigger, FileButton, Group } from '@mantine/core';
import { Problem, configurationFileSchema } from '@pindocket/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { IoCloudUploadOutline, IoDownloadOutline } from 'react-icons/io5';
import { changeConfiguration } from '@/api/configuration.api';
import { ConfigurationRefusal } from '@/components/configuration/ConfigurationRefusal';
import { Section } from '@/components/ui/Section';
import { useConfiguration } from '@/hooks/useConfiguration';
import { useSession } from '@/hooks/useSession';
import { describePath } from '@/utils/describePath';
import { confirmLoss, showDone } from '@/utils/feedback';
import { isSame } from '@/utils/isSame';
import { uploadPlans, withPicture } from './planPictures';

async function readJson(file: File): Promise<object> {
  try {
    return JSON.parse(await file.text()) as object;
  } catch (cause) {
    throw new Error(`${file.name} is not JSON: ${(cause as Error).message}`, { cause });
  }
}

export function ConfigurationFile() {
  const configuration = useConfiguration();
  const { layouts } = useSession();
  const [attempted, setAttempted] = useState<object>({});

  async function upload(file: File) {
    const written = await readJson(file);
    setAttempted({ ...configuration, ...written });
    const { data, error } = configurationFileSchema.safeParse(written);
    if (error) {
      const faults = error.issues.map(
        ({ path, message }) => [path.join('.') || 'file', message] as const,
      );
      throw Problem.inFields('invalid_configuration', Object.fromEntries(faults));
    }
    const { plans = [], ...change } = data;
    const isApplied = await changeConfiguration(async (latest) => {
      const sections = (Object.keys(change) as (keyof typeof change)[]).filter(
        (key) => !isSame(change[key], latest[key]),
      );
      const changed = sections.map((key) => describePath(latest, key)).join(', ');
      const pictured = plans.flatMap(({ name, picture }) => (picture ? name : [])).join(', ');
      const isSure = await confirmLoss({
        title: `Apply ${file.name}?`,
        message: [
          changed
            ? `It changes: ${changed}. Each of these is replaced whole, except that people are only added or updated.`
            : 'Its settings are the same as the current ones.',
          pictured && `It adds or replaces these plans: ${pictured}.`,
          plans.some((plan) => plan.file)
            ? 'Plans that only name a file are left out: upload their pictures under Plans.'
            : '',
        ].join(' '),
        confirm: 'Apply',
      });
      return isSure ? change : undefined;
    });
    if (!isApplied) return;
    await uploadPlans(plans);
    showDone('The configuration is applied');
  }

  async function write() {
    const plans = await Promise.all(layouts.map(withPicture));
    return `${JSON.stringify({ ...configuration, plans }, null, 2)}\n`;
  }

  const writing = useMutation({ mutationFn: write });
  const uploading = useMutation({ mutationFn: upload });

  return (
    <Section
      title="Configuration file"
      description="Services, roles, people, schedules, QR routes, plans and these settings, as the file that the command line applies. It holds no records."
    >
      <ConfigurationRefusal error={uploading.error ?? writing.error} attempted={attempted} />
      <Group gap="xs">
        <DownloadTrigger
          data={() => writing.mutateAsync()}
          fileName="pindocket.json"
          mimeType="application/json"
        >
          {({ download }) => (
            <Button
              variant="default"
              leftSection={<IoDownloadOutline size={18} />}
              loading={writing.isPending}
              onClick={download}
            >
              Download
            </Button>
          )}
        </DownloadTrigger>
        {/* A fresh input each time, or choosing the same file again would not count as a change. */}
        <FileButton
          key={uploading.submittedAt}
          accept=".json,application/json"
          onChange={(file) => file && uploading.mutate(file)}
        >
          {(props) => (
            <Button
              variant="default"
              leftSection={<IoCloudUploadOutline size={18} />}
              loading={uploading.isPending}
              {...props}
            >
              Upload
            </Button>
          )}
        </FileButton>
      </Group>
    </Section>
  );
}
