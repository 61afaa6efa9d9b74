import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {twJoin} from 'tailwind-merge';

import {Text} from '@/components/Text';
import {colors} from '@/constants/colors';
import {SECOND_MS} from '@/constants/time';
import {formatProgress} from '@/features/regions/formatDownload';
import type {RegionSummary} from '@/features/regions/summarizeRegion';
import type {PackDownload} from '@/models/MapRegion';
import {PACK_CHUNK_SIZE_BYTES} from '@/models/PackManifest';

import {TimeLeftLabel} from './TimeLeftLabel';

const MAX_ANIMATION_DURATION_MS = 10 * SECOND_MS;

const BACKGROUNDS = {
  light: {
    track: 'bg-gray-200',
    text: 'text-gray-600',
    fill: colors.primary.DEFAULT,
    stoppedFill: colors.gray[500],
  },
  dark: {
    track: 'bg-white/30',
    text: 'text-white',
    fill: colors.display.highlight,
    stoppedFill: colors.white,
  },
};

interface Props {
  region: RegionSummary;
  download: PackDownload;
  background: keyof typeof BACKGROUNDS;
}

export function DownloadProgress({region, download, background}: Props) {
  const {t} = useTranslation();
  const {track, text, fill, stoppedFill} = BACKGROUNDS[background];
  const isRunning = region.state === 'downloading';
  const bytesPerSecond = isRunning ? region.bytesPerSecond : undefined;
  const percent = (100 * download.downloadedBytes) / download.pack.sizeBytes;
  const chunkDurationMs = bytesPerSecond
    ? (PACK_CHUNK_SIZE_BYTES / bytesPerSecond) * SECOND_MS
    : 0;

  // Progress arrives once per chunk. Animating over a chunk's duration keeps the bar moving.
  const animatedPercent = useSharedValue(percent);
  useEffect(() => {
    animatedPercent.set(
      withTiming(percent, {
        duration: Math.min(chunkDurationMs, MAX_ANIMATION_DURATION_MS),
        easing: Easing.linear,
      }),
    );
  }, [animatedPercent, chunkDurationMs, percent]);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${animatedPercent.get()}%`,
  }));

  return (
    <View className="gap-1.5">
      <View
        accessible
        role="progressbar"
        aria-label={t('regions.progressLabel', {
          name: t(`regions.name.${region.id}`),
        })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(percent)}
        className={twJoin('h-1.5 overflow-hidden rounded-full', track)}>
        <Animated.View
          style={[
            styles.fill,
            {backgroundColor: isRunning ? fill : stoppedFill},
            widthStyle,
          ]}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text className={twJoin('font-medium text-xs', text)}>
          {formatProgress(download)}
        </Text>
        {isRunning && (
          <TimeLeftLabel
            download={download}
            bytesPerSecond={bytesPerSecond}
            chunkDurationMs={chunkDurationMs}
            className={twJoin('text-xs', text)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({fill: {height: '100%', borderRadius: 3}});
