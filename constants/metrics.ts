export const metrics = {
  screenMargin: 16,
  cardRadius: 16,
  panelRadius: 24,
  headerHeight: 60,
  buttonHeight: 52,
  chipHeight: 36,
  iconTileSize: 36,
  touchTarget: 44,
  rowArtworkWidth: 56,
  pillRadius: 999,
  /** Space under a list's last row, which clears the raised Search tab. */
  listEndPadding: 40,
  maxFormWidth: 560,
  maxListWidth: 760,
  narrowMaxWidth: 360,
  twoColumnMinWidth: 740,
} as const;
