import { type FieldDef, type ServiceConfig, isFieldEditable } from '@pindocket/contract';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { NextTodoCard } from '@/components/checklist/NextTodoCard';
import { DraftCards } from '@/components/drafts/DraftCards';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useItemActions } from '@/hooks/details/useItemActions';
import { useItemEditor } from '@/hooks/details/useItemEditor';
import { usePageLinks } from '@/hooks/details/usePageLinks';
import { useScannedAction } from '@/hooks/details/useScannedAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { useItemFetch } from '@/hooks/useItemDetails';
import type { ShownDetails } from '@/offline/outbox/overlay';
import { describeError, isUnreachable } from '@/utils/describeError';
import { formatDateTime } from '@/utils/format';
import { FieldGroups } from './FieldGroups';
import { InlineLink } from './InlineLink';
import { ItemHeading } from './ItemHeading';
import { SectionTiles } from './SectionTiles';
import { Toolbar } from './Toolbar';

interface Props {
  service: ServiceConfig;
  details: ShownDetails;
  loading: ReturnType<typeof useItemFetch>;
  /** Of an action that a scanned code named. */
  actionId: string | undefined;
}

export function ItemPage({ service, details, loading, actionId }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { item } = details;
  const { error, hasParts, isRefreshing, refresh } = loading;
  const editor = useItemEditor(service, details);
  const { form, rights } = editor;
  const actions = useItemActions(service, { ...details, rights });
  const links = usePageLinks(service, item);
  useScannedAction(actionId, { service, item, actions, drafts: editor.drafts, refresh });
  // The top of the page paints first. A long form below it would hold that up.
  const showsForm = useDeferredValue(true, false);

  const isEditable = (field: FieldDef) =>
    isFieldEditable(field, rights) || field.key in form.origin.values;

  return (
    <Screen
      title={item.id}
      scroll
      refresh={{ isRefreshing, onRefresh: refresh }}
      actions={
        <>
          {form.isUnsaved ? (
            <IconButton
              icon="arrow-undo-outline"
              label={t('details.toolbar.undo')}
              disabled={editor.isSaving}
              onPress={editor.undo}
            />
          ) : (
            <IconButton
              icon="refresh-outline"
              label={t('common.refresh')}
              loading={isRefreshing}
              onPress={refresh}
            />
          )}
          <IconButton
            icon="time-outline"
            label={t('details.history.title')}
            onPress={() => navigation.navigate('History', { itemId: item.id })}
          />
        </>
      }
      footer={
        <Toolbar
          service={service}
          details={details}
          editor={editor}
          actions={actions}
          links={links}
        />
      }
    >
      <ItemHeading service={service} item={item} />
      {error && !isUnreachable(error) && (
        <Notice
          tone="warning"
          message={t('details.notRefreshed', { reason: describeError(error) })}
        />
      )}
      {item.closedAt && (
        <Notice
          icon="lock-closed-outline"
          message={t('details.closed', { when: formatDateTime(item.closedAt) })}
        />
      )}
      <DraftCards drafts={editor.drafts} isOnItem />
      <NextTodoCard details={details} />
      {links.map((link) => link.inline && <InlineLink key={link.key} link={link} />)}
      <SectionTiles details={details} hasParts={hasParts} />
      {showsForm && <FieldGroups form={form} isEditable={isEditable} isSaving={editor.isSaving} />}
    </Screen>
  );
}
