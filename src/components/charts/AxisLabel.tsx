import { AppText, type AppTextProps } from '../AppText';

/** Axis labels share a fixed area, so they scale less than other text. */
const MAX_AXIS_FONT_SCALE = 1.3;

export function AxisLabel(props: AppTextProps) {
  return (
    <AppText
      variant="tab"
      color="textMuted"
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      {...props}
    />
  );
}
