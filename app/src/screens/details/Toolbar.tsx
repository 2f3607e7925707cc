import type { ItemDetails, ServiceConfig } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useDraftReview } from '@/hooks/details/useDraftReview';
import type { ItemActions } from '@/hooks/details/useItemActions';
import type { ItemEditor } from '@/hooks/details/useItemEditor';
import type { ItemLink } from '@/hooks/details/usePageLinks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuickPhoto } from '@/hooks/useQuickPhoto';
import { useSheet } from '@/hooks/useSheet';
import { FlushProgressLine } from './FlushProgressLine';
import { type Destination, LinksSheet } from './LinksSheet';
import { Tool, ToolsOrHideKeyboard } from './Tool';

interface Props {
  service: ServiceConfig;
  details: ItemDetails;
  editor: ItemEditor;
  actions: ItemActions;
  links: readonly ItemLink[];
}

export function Toolbar({ service, details: { item, rights }, editor, actions, links }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const isOnline = useIsOnline();
  const review = useDraftReview();
  const takePhoto = useQuickPhoto(item.id);

  async function chooseLink() {
    const chosen = await sheet.open<Destination>((close) => (
      <LinksSheet service={service} item={item} links={links} onChoose={close} />
    ));
    if (chosen && 'link' in chosen) chosen.link.open();
    else if (chosen) navigation.push('Details', chosen);
  }

  function mainButton() {
    const { form, drafts, save, isSaving } = editor;
    if (form.isUnsaved) return { label: t('common.save'), loading: isSaving, onPress: save };
    // An action must not overtake the drafts that were made before it.
    const [first, second] = isOnline ? drafts : [];
    if (first) {
      const onPress = () => (second ? review.sendAll(drafts) : review.sendOne(first));
      return {
        label: t('details.drafts.send', { count: drafts.length }),
        loading: review.isBusy,
        onPress,
      };
    }
    return {
      label: t('details.toolbar.actions'),
      loading: Boolean(actions.running),
      onPress: actions.choose,
    };
  }

  return (
    <>
      {actions.running && <FlushProgressLine running={actions.running} />}
      {actions.offersScanNext && (
        <Button
          variant="accent"
          icon="qr-code-outline"
          label={t('details.toolbar.scanNext')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Scan' })}
        />
      )}
      <ButtonRow>
        <ToolsOrHideKeyboard>
          {rights.contribute && (
            <Tool icon="camera-outline" label={t('details.toolbar.photo')} onPress={takePhoto} />
          )}
          <Tool
            icon="arrow-redo-outline"
            label={t('details.toolbar.forward')}
            onPress={() => navigation.navigate('Forward', { itemId: item.id })}
          />
          <Tool icon="link-outline" label={t('details.toolbar.links')} onPress={chooseLink} />
        </ToolsOrHideKeyboard>
        <Button grow {...mainButton()} />
      </ButtonRow>
    </>
  );
}
