import { View } from 'react-native';

import type { GradientColors } from '@/constants/theme';

import { GradientFill } from '../GradientFill';
import { CardOrnament } from './CardOrnament';
import type { CardTemplateProps } from './cardTemplateProps';
import { CardText } from './CardText';

const COLORS = { text: '#FFFFFF', detail: '#E6DCF7', onFoil: '#231433' };
const FOIL_GRADIENT: GradientColors = ['#FF9ECD', '#BBA3FF', '#7FD8FF', '#8FF5D0', '#FFE58A'];
const SHEEN_GRADIENT: GradientColors = ['#FF9ECD00', '#FF9ECD40', '#7FD8FF33', '#7FD8FF00', '#8FF5D000', '#8FF5D033'];
const SCRIM_GRADIENT: GradientColors = ['#0C071300', '#0C0713B8', '#0C0713F0'];

/** Full-bleed artwork in a foil frame. */
export function HoloTemplate({ title, subtitle, quote, traits, artwork, signature }: CardTemplateProps) {
  return (
    <View className="flex-1 overflow-hidden rounded-[30px] p-[7px]">
      <GradientFill colors={FOIL_GRADIENT} direction="diagonal" />
      <View className="flex-1 justify-end overflow-hidden rounded-[23px] bg-scrim">
        {artwork}
        <GradientFill colors={SHEEN_GRADIENT} locations={[0, 0.12, 0.2, 0.32, 0.6, 0.8]} direction="diagonal" />
        <CardOrnament icon="sparkles" size={30} color={COLORS.text} className="absolute right-4 top-4" />
        {subtitle ? (
          <View className="absolute left-4 top-4 overflow-hidden rounded-[14px] px-3 py-[5px]">
            <GradientFill colors={FOIL_GRADIENT} direction="horizontal" />
            <CardText
              text={subtitle.toUpperCase()}
              box={{ width: 240, height: 32, maxFontSize: 13 }}
              color={COLORS.onFoil}
            />
          </View>
        ) : null}

        <View className="px-5 pb-4 pt-16">
          <GradientFill colors={SCRIM_GRADIENT} locations={[0, 0.48, 1]} />
          <CardText text={title} box={{ width: 306, height: 66, maxFontSize: 44 }} color={COLORS.text} />
          <CardText text={quote} box={{ width: 306, height: 60, maxFontSize: 16 }} color={COLORS.text} font="regular" />
          <View className="my-2.5 h-[1.5px]">
            <GradientFill colors={FOIL_GRADIENT} direction="horizontal" />
          </View>
          <View className="flex-row items-center">
            <CardText
              text={traits.join(' · ').toUpperCase()}
              box={{ width: 204, height: 42, maxFontSize: 11 }}
              color={COLORS.detail}
            />
            <CardText
              text={signature}
              box={{ width: 98, height: 17, maxFontSize: 13 }}
              color={COLORS.detail}
              className="ml-auto text-right"
            />
          </View>
        </View>
      </View>
    </View>
  );
}
