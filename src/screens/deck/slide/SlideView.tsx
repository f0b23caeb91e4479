import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Skeleton } from '../../../components/Skeleton';
import { radii } from '../../../theme/layout';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import { ContentSlide } from './ContentSlide';
import { CoverSlide } from './CoverSlide';
import {
  CANVAS,
  hasRemovedSource,
  layoutSlide,
  type SlideImage,
} from './layoutSlide';
import { EMPTY_LINK_TEXTS, type LinkView } from './linkView';
import { SlideText } from './SlideText';

export const SLIDE_ASPECT_RATIO = CANVAS.width / CANVAS.height;

const NO_LINKS_TEXTS = {
  icon: 'link-outline',
  title: 'Nothing linked yet',
  message: 'Linked blocks show here.',
} as const;

export interface SlideViewProps {
  views: LinkView[];
  deckTitle: string;
  renderImage(image: SlideImage): ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A 16:9 slide as wide as its parent. It looks the same at every size. */
export function SlideView({
  views,
  deckTitle,
  renderImage,
  style,
}: SlideViewProps) {
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(CANVAS.width);
  const scale = width / CANVAS.width;
  const layout = layoutSlide(views);
  const hasBadge = layout.kind !== 'empty' && hasRemovedSource(views);
  return (
    <View
      style={[styles.slide, style]}
      // A screen under another one reports a width of 0 in a browser.
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      <View style={StyleSheet.absoluteFill}>
        {layout.kind === 'cover' && (
          <CoverSlide
            text={layout.text}
            fontSize={layout.fontSize}
            subtitle={deckTitle}
            scale={scale}
          />
        )}
        {layout.kind === 'content' && (
          <ContentSlide
            layout={layout}
            deckTitle={deckTitle}
            scale={scale}
            hasBadge={hasBadge}
            renderImage={renderImage}
          />
        )}
        {layout.kind === 'empty' && (
          <EmptySlide status={layout.status} scale={scale} />
        )}
      </View>
      {hasBadge && (
        <View
          style={[
            styles.badge,
            {
              top: 15 * scale,
              right: 14 * scale,
              height: 22 * scale,
              paddingHorizontal: 8 * scale,
              gap: 4 * scale,
            },
          ]}
        >
          <Icon name="unlink-outline" size={13 * scale} color="warning" />
          <SlideText fontSize={11.5 * scale} font="semiBold" color="warning">
            Source removed
          </SlideText>
        </View>
      )}
    </View>
  );
}

function EmptySlide({
  status,
  scale,
}: {
  status: LinkView['status'] | undefined;
  scale: number;
}) {
  const styles = useStyles(createStyles);
  if (status === 'loading') {
    return (
      <View
        aria-busy
        style={{ padding: CANVAS.sidePadding * scale, gap: 14 * scale }}
      >
        <Skeleton width="45%" height={20 * scale} />
        <Skeleton width="90%" height={12 * scale} rowIndex={1} />
        <Skeleton width="70%" height={12 * scale} rowIndex={2} />
      </View>
    );
  }
  const { icon, title, message } = status
    ? EMPTY_LINK_TEXTS[status]
    : NO_LINKS_TEXTS;
  return (
    <View style={[styles.empty, { gap: 4 * scale }]}>
      <Icon name={icon} size={26 * scale} color="textMetadata" />
      <SlideText fontSize={17 * scale} font="semiBold">
        {title}
      </SlideText>
      <SlideText fontSize={14 * scale} color="textMetadata" isCentered>
        {message}
      </SlideText>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    slide: {
      width: '100%',
      aspectRatio: SLIDE_ASPECT_RATIO,
      overflow: 'hidden',
      borderRadius: radii.slide,
      borderCurve: 'continuous',
      backgroundColor: colors.surface,
      boxShadow: `0 0 0 1px ${colors.separator}`,
    },
    badge: {
      position: 'absolute',
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.capsule,
      backgroundColor: colors.warningFill,
    },
    empty: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  });
}
