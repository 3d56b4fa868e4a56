import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GradientColors } from '@/constants/theme';

import { GradientFill } from '../GradientFill';
import { CardOrnament } from './CardOrnament';
import type { CardTemplateProps } from './cardTemplateProps';
import { CardText } from './CardText';

const COLORS = { text: '#2A1020', accent: '#B3124F', paper: '#FFEECB' };
const BODY_GRADIENT: GradientColors = ['#FFDF6B', '#FFA94D', '#FF7A8A'];
const PERFORATION_COUNT = 22;
const BARCODE_BAR_COUNT = 18;

/** A concert ticket. The rounded corners of its body and its stub form the notches between them. */
export function TicketTemplate({ title, subtitle, quote, traits, artwork, signature }: CardTemplateProps) {
  const { t } = useTranslation();

  return (
    <>
      <View className="flex-1 overflow-hidden rounded-b-[24px] rounded-t-[30px] px-3.5 pb-3 pt-3">
        <GradientFill colors={BODY_GRADIENT} direction="diagonal" />
        <View className="mb-2.5 min-h-6 flex-row items-center justify-between px-2">
          <CardOrnament icon="star" size={15} color={COLORS.text} />
          <CardText
            text={(subtitle || t('cards.ticketHeading')).toUpperCase()}
            box={{ width: 270, height: 30, maxFontSize: 16 }}
            color={COLORS.text}
            className="text-center"
          />
          <CardOrnament icon="star" size={15} color={COLORS.text} />
        </View>
        <View className="flex-1 overflow-hidden rounded-[18px]">{artwork}</View>
        <View className="items-center pt-1">
          <CardText
            text={title.toUpperCase()}
            box={{ width: 324, height: 60, maxFontSize: 44 }}
            color={COLORS.text}
            className="text-center"
          />
          <CardText
            text={traits.join(' · ').toUpperCase()}
            box={{ width: 324, height: 36, maxFontSize: 12 }}
            color={COLORS.text}
            className="text-center"
          />
        </View>
      </View>

      <View
        className="h-[104px] flex-row items-center justify-between rounded-b-[30px] rounded-t-[24px] px-5"
        style={{ backgroundColor: COLORS.paper }}
      >
        <View className="absolute inset-x-7 -top-[1.5px] flex-row justify-between">
          {Array.from({ length: PERFORATION_COUNT }, (_, index) => (
            <View key={index} className="h-[3px] w-2 rounded-full" style={{ backgroundColor: COLORS.text }} />
          ))}
        </View>
        <View className="gap-0.5">
          <CardText
            text={t('cards.ticketAdmission')}
            box={{ width: 204, height: 40, maxFontSize: quote ? 12 : 28 }}
            color={COLORS.accent}
          />
          <CardText
            text={quote}
            box={{ width: 204, height: 64, maxFontSize: 16 }}
            color={COLORS.text}
            font="storyBoldItalic"
          />
        </View>
        <View className="items-center gap-1">
          <Barcode seedText={signature + title} />
          <CardText
            text={signature}
            box={{ width: 100, height: 17, maxFontSize: 12 }}
            color={COLORS.text}
            className="text-center"
          />
        </View>
      </View>
    </>
  );
}

/** Decorative. The bar widths derive from `seedText`, so that each ticket has its own pattern. */
function Barcode({ seedText }: { seedText: string }) {
  return (
    <View className="h-12 w-[100px] flex-row gap-[2.5px]">
      {Array.from({ length: BARCODE_BAR_COUNT }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1 + ((seedText.charCodeAt(index % seedText.length) + index) % 4),
            backgroundColor: COLORS.text,
          }}
        />
      ))}
    </View>
  );
}
