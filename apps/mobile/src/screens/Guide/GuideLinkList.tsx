import type { GuideItem } from '@cityvane/shared';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { InfoRow } from '../../components/InfoRow';
import { SPACING } from '../../constants/theme.constants';
import { useOpenEvent } from '../../hooks/useOpenEvent';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { GuideParagraph } from './GuideParagraph';

interface GuideLinkListProps {
  /** Events, which open their page, or headlines, which open in the browser. */
  items: GuideItem[];
}

export function GuideLinkList({ items }: GuideLinkListProps): ReactElement {
  const openEvent = useOpenEvent();
  const { openWebUrl } = useOpenUrl();

  function renderItem(item: GuideItem): ReactElement {
    const { title, text, eventId, url } = item;
    if (title !== null && eventId !== null) {
      return (
        <InfoRow
          text={title}
          caption={text}
          role="button"
          onPress={() => openEvent(eventId)}
        />
      );
    }
    if (title !== null && url !== null) {
      return (
        <InfoRow
          text={title}
          caption={text}
          role="link"
          onPress={() => openWebUrl(url)}
        />
      );
    }
    return <GuideParagraph item={item} />;
  }

  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs, marginBottom: -SPACING.sm },
});
