import { List } from '@mantine/core';
import { Problem } from '@pindocket/contract';
import { Refusal } from '@/components/form/Refusal';
import { describePath } from '@/utils/describePath';

interface Props {
  error: Error | null;
  /** The configuration as it would have been, which gives each fault's path its names. */
  attempted: object;
}

/** Lists every fault, since a change here may break something on another page. */
export function ConfigurationRefusal({ error, attempted }: Props) {
  const faults = error instanceof Problem ? error.fields : undefined;
  return (
    <Refusal error={error}>
      {faults && (
        <List size="sm" spacing={4}>
          {Object.entries(faults).map(([path, reason]) => (
            <List.Item key={path}>
              {describePath(attempted, path)}: <b>{reason}</b>
            </List.Item>
          ))}
        </List>
      )}
    </Refusal>
  );
}
