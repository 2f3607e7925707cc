import {
  type ActionDef,
  type ItemDetails,
  type ServiceConfig,
  isFinalStatus,
  unmetRequirements,
} from '@pindocket/contract';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/sheets/Sheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { toneOf } from '@/components/ui/StatusPill';
import { t } from '@/i18n';
import { radius, useTheme } from '@/theme';

const TODOS_NAMED = 3;

export function describeTodos(todos: readonly string[]): string {
  const named = todos.slice(0, TODOS_NAMED).join('; ') + (todos.length > TODOS_NAMED ? '…' : '');
  return t('details.actions.todosLeft', { count: todos.length, todos: named });
}

interface Props {
  service: ServiceConfig;
  details: ItemDetails;
  actions: readonly ActionDef[];
  onChoose: (action: ActionDef) => void;
}

function lookOf({ service, details }: Props, action: ActionDef) {
  const { todos, signature } = unmetRequirements(action, details);
  const { toStatus: status } = action;
  if (todos.length > 0) {
    return { icon: 'lock-closed-outline', tone: 'neutral', hint: describeTodos(todos) } as const;
  }
  const hint = [
    status && t('details.actions.leadsTo', { status }),
    signature && t('details.actions.asksSignature'),
  ];
  const icon: IconName = status && isFinalStatus(service, status) ? 'checkmark' : 'arrow-forward';
  return { icon, tone: toneOf(service, status ?? ''), hint: hint.filter(Boolean).join(' · ') };
}

export function ActionsSheet(props: Props) {
  const { details, actions, onChoose } = props;
  const { tones } = useTheme();
  return (
    <Sheet title={t('details.toolbar.actions')} flush>
      {actions.map((action, index) => {
        const { icon, tone, hint } = lookOf(props, action);
        return (
          <ListRow
            key={action.id}
            title={action.label}
            subtitle={hint}
            divided={index > 0}
            leading={
              <View style={[styles.well, { backgroundColor: tones[tone].fill }]}>
                <Icon name={icon} tint={tones[tone].text} />
              </View>
            }
            onPress={() => onChoose(action)}
          />
        );
      })}
      {actions.length === 0 && (
        <EmptyState
          icon="flash-off-outline"
          title={t('details.actions.none')}
          message={t('details.actions.noneHint', { id: details.item.id })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  well: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
