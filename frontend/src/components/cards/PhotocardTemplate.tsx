import { clsx } from 'clsx';
import { View } from 'react-native';

import type { GradientColors } from '@/constants/theme';

import { GradientFill } from '../GradientFill';
import { CardOrnament } from './CardOrnament';
import type { CardTemplateProps } from './cardTemplateProps';
import { CardText } from './CardText';

const COLORS = { text: '#3A1D4A', detail: '#6A4A7E', paper: '#FFFCF7', tape: '#FFEDA3', heart: '#FF4F9E' };
const BACKGROUND_GRADIENT: GradientColors = ['#FF9CC8', '#C3A6FF'];
const STICKER_COLORS = ['#FFD0E6', '#C5F5E1', '#DDD0FF'];
const PRINT_SHADOW = '0 6px 16px rgba(84, 26, 96, 0.3)';
const GINGHAM_STRIPE_COUNT = 11;

/** An instant print, taped to gingham paper and decorated with stickers. */
export function PhotocardTemplate({ title, subtitle, quote, traits, artwork, signature }: CardTemplateProps) {
  return (
    <View className="flex-1 overflow-hidden rounded-[30px] px-7 pb-10 pt-8">
      <GradientFill colors={BACKGROUND_GRADIENT} direction="diagonal" />
      <GinghamStripes className="flex-row" />
      <GinghamStripes className="flex-col" />

      <View
        className="flex-1 -rotate-2 rounded-lg p-3"
        style={{ backgroundColor: COLORS.paper, boxShadow: PRINT_SHADOW }}
      >
        <View className="flex-1">
          <View className="flex-1 overflow-hidden rounded">{artwork}</View>
          <View className="absolute -right-7 bottom-3 -rotate-3 items-end gap-1">
            {traits.map((trait, index) => (
              <View
                key={index}
                className="rounded-[14px] border-2 border-white px-2.5 py-[3px]"
                style={{ backgroundColor: STICKER_COLORS[index] }}
              >
                <CardText
                  text={trait}
                  box={{ width: 104, height: 28, maxFontSize: 13 }}
                  color={COLORS.text}
                  className="text-center"
                />
              </View>
            ))}
          </View>
        </View>
        <View className="min-h-[72px] items-center justify-center pt-1.5">
          <CardText
            text={title}
            box={{ width: 264, height: 54, maxFontSize: 36 }}
            color={COLORS.text}
            font="storyBoldItalic"
            className="px-1 text-center"
          />
          <CardText
            text={quote}
            box={{ width: 272, height: 56, maxFontSize: 15 }}
            color={COLORS.detail}
            font="storyItalic"
            className="text-center"
          />
        </View>
      </View>

      <View className="absolute inset-x-0 top-4 items-center">
        <View
          className="min-h-8 min-w-28 rotate-2 items-center justify-center px-5 py-1"
          style={{ backgroundColor: COLORS.tape }}
        >
          <CardText
            text={subtitle}
            box={{ width: 200, height: 32, maxFontSize: 15 }}
            color={COLORS.text}
            font="storyBoldItalic"
            className="text-center"
          />
        </View>
      </View>
      <View className="absolute left-2.5 top-14 -rotate-12 items-center justify-center">
        <CardOrnament icon="heart" size={54} color={COLORS.paper} />
        <CardOrnament icon="heart" size={44} color={COLORS.heart} className="absolute" />
      </View>
      <View className="absolute bottom-3 right-7 flex-row items-center gap-1">
        <CardOrnament icon="heart" size={13} color={COLORS.text} />
        <CardText text={signature} box={{ width: 240, height: 18, maxFontSize: 13 }} color={COLORS.text} />
      </View>
    </View>
  );
}

function GinghamStripes({ className }: { className: string }) {
  return (
    <View className={clsx('absolute inset-0 gap-6', className)}>
      {Array.from({ length: GINGHAM_STRIPE_COUNT }, (_, index) => (
        <View key={index} className="basis-6 bg-white/30" />
      ))}
    </View>
  );
}
