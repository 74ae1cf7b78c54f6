// The tuned values of this directory, apart from the hem scales of flatShape.ts. Colours and their
// distances are in OKLab, a shading distance is that of `getShadingDistance`, and lengths are
// pixels of the sample unless a comment says otherwise.

/** The start and the end of a part of a sorted list or of a length, as fractions of the whole. */
type FractionRange = [start: number, end: number];

export const THRESHOLDS = {
  outline: {
    /** Rows below this share of the typical row's width are hooks, straps and handles. */
    minRowWidthRatio: 0.22,
    typicalRowQuantile: 0.8,
    /** Sleeves seldom reach below this fraction of the height. */
    sleeveEnd: 0.55,
    /** The share of the rows below `sleeveEnd` that are narrower than the torso. */
    torsoSideQuantile: 0.35,
  },
  color: {
    clusterCount: 6,
    maxShadingDistance: 1.1,
    /** Ranks by lightness of lit fabric. Dark cloth has sheen and bright cloth glare above them. */
    litRanks: [0.35, 0.75] as FractionRange,
    midToneLitRanks: [0.55, 0.92] as FractionRange,
    midToneLightness: { min: 0.4, max: 0.8 },
    /** Ranks by distance from the background of the pixels inside a thin shape. */
    coreRanks: [0.4, 0.97] as FractionRange,
    minAccentFraction: 0.07,
  },
  /** Lengths are fractions of the wearer's height, and areas of its square. */
  wearer: {
    /** Typical of standing adults, in multiples of the distance from crown to chin. */
    heightInHeads: 7.4,
    /** Smaller shares of the person are parser noise. */
    minShare: { face: 0.003, shoes: 0.005 },
    /** The share of a part's points that each of its ends ignores. */
    outlierFraction: { person: 0.001, face: 0.02, chin: 0.03, top: 0.05, hem: 0.015, side: 0.01 },
    /** Where a photo without head and feet is taken to end. */
    thighPosition: 0.65,
    /** Depths count down from the chin. */
    neckline: {
      halfWidth: 0.07,
      neckDepths: [0, 0.04] as FractionRange,
      upperDepths: [0.03, 0.06] as FractionRange,
      lowerDepths: [0.07, 0.1] as FractionRange,
      minNeckSkinWidth: 0.008,
      minVSkinWidth: 0.012,
      maxVWidthRatio: 0.6,
    },
    /** A hem above `maxPosition` and within `maxGap` of the person's end is cut off by the photo. */
    cropped: { maxPosition: 0.85, maxGap: 0.02 },
    /** The band above the hem in which its width is measured. */
    hemBand: { top: 0.1, bottom: 0.03 },
    /** Skin counts from this quantile of the garment's rows, below its neckline. */
    skinStartQuantile: 0.2,
    maxShoeGap: 0.03,
  },
  /** In the units of `wearer`. A hem or a top is its position below the crown. */
  wornShape: {
    /** The lowest position of each length. */
    legHem: { mini: 0.65, knee: 0.75, midi: 0.85 },
    top: { maxCropHem: 0.37, maxWaistHem: 0.46, minLooseHem: 0.55 },
    outer: { maxGiletHem: 0.59, minCoatHem: { cropped: 0.54, whole: 0.61 } },
    /** `maxShortHem` depends on the type that the parser reads. */
    trousers: { maxShortHem: { shorts: 0.8, other: 0.72 }, minWideWidth: 0.155 },
    shoes: {
      maxKneeBootTop: 0.82,
      maxBootTop: { closed: 0.905, open: 0.875 },
      minOpenSkinRatio: 0.25,
      white: { minLightness: 0.7, maxChroma: 0.035, minFraction: 0.04 },
    },
    /** A head is about 0.1 wide. The fill is the area over the squared width. */
    hat: { minBrimmedWidth: 0.14, minBucketWidth: 0.125, maxBeretFill: 0.3 },
    minFlaredWidth: 0.21,
    minToteArea: 0.018,
  },
  white: {
    /** The lightest fabric that stays grey when the shade head calls it grey, and otherwise. */
    maxGreyLightness: { likelyGrey: 0.83, other: 0.755 },
    /** Fabric this much lighter than grey is white; in between, it blends. */
    blendRange: 0.06,
    chroma: { neutral: 0.0103, tinted: 0.026 },
    removedChromaFraction: 0.7,
  },
  palette: {
    mainClusterCount: 5,
    /** Two main colours merge below both distances, the first limited by the texture's contrast. */
    maxMergeDistance: 0.16,
    maxMergeContrastRatio: 0.9,
    maxMergeChromaDistance: 0.03,
    /** The longest detour through a blend, relative to the distance between its two colours. */
    maxBlendDetour: 1.06,
    extraClusterCount: 12,
    minExtraColorFraction: 0.015,
    /** Keeps small areas of different hues from averaging to grey. */
    hueWeight: 4,
  },
  texture: {
    /** A high quantile within each tile finds its edges; a low one over tiles needs them everywhere. */
    pixelQuantile: 0.9,
    tileQuantile: 0.3,
    crossContrastQuantile: 0.25,
    /** Garments are seldom photographed exactly upright. */
    axisSlopes: [-0.16, -0.08, 0, 0.08, 0.16],
    minPeakCorrelation: 0.08,
    minPeakProminence: 0.2,
    /** The edges of wide bands give peaks this much lower than that of the true period. */
    maxPeakDeficit: 0.25,
  },
  /** Selects the pattern from `TextureMetrics`. */
  repeat: {
    /** Fainter stripes are ribbing, whatever the pattern head says. */
    minStripeContrast: 0.045,
    horizontalStripes: {
      maxVerticality: -0.3,
      minContrast: 0.14,
      minContinuity: 0.4,
      minProminence: 0.5,
    },
    verticalStripes: {
      minVerticality: 0.5,
      minProminence: 0.4,
      maxFineCoarseness: 0.4,
      minContrast: { fine: 0.1, coarse: 0.25 },
    },
    motifs: {
      maxParallelism: { colored: 0.6, isotropic: 0.3 },
      minChromaContrast: 0.0105,
      /** The `chromaContrast` that shading adds per unit of `contrast`. */
      shadingChromaRatio: 0.06,
      minCrossContrast: { isotropic: 0.035, other: 0.065 },
    },
    checks: { minAxisContinuity: 0.08, minTotalContinuity: 0.24 },
  },
  /** Periods are in sprite pixels. */
  stripes: {
    /** Stripes with a longer period are copied instead of tiled. */
    maxTiledPeriod: 6,
    maxFinePeriod: 2.5,
    maxFineCoarseness: 0.3,
    minRegularProminence: 0.45,
    minMulticolorCoverage: 0.4,
    /** A rarer colour belongs to a graphic or a collar, and a tile would repeat it. */
    minThirdColorFraction: 0.06,
    maxThinCoverage: 0.38,
    periodGain: { thin: 1.3, even: 1.11 },
    /** The strip of the torso from which irregular stripes are copied, as fractions of its width. */
    strip: { left: 0.28, width: 0.17 },
  },
  checks: {
    /** In sprite pixels. */
    period: { fallback: 5, min: 2, minWithLines: 5, max: 8 },
    periodGain: 1.4,
    bandWidthGain: 1.2,
    /** The ground is the darkest level when that is this many times as large as the lightest. */
    minDarkGroundRatio: 1.6,
    bandChromaRanks: [0.4, 1] as FractionRange,
  },
  print: {
    /** The quantiles of the distance from the ground that locate a tone-on-tone motif. */
    faintMotifQuantile: 0.8,
    strongestMotifQuantile: 0.99,
    minMotifColorDistance: 0.1,
    /** Single pixels of a motif alternate with the ground, which mutes them. */
    motifChromaGain: 1.25,
    dots: {
      minProminence: 0.45,
      maxParallelism: 0.3,
      maxCoverage: 0.35,
      minBandCoverageRatio: 0.33,
    },
  },
  blocks: {
    /** A worn cut-out has deeper shadows and may include parts of adjacent garments. */
    flat: { minFraction: 0.1, minShadingDistance: 1.6 },
    worn: { minFraction: 0.2, minShadingDistance: 2.8 },
    minPanelFraction: 0.16,
    minSleeveFraction: 0.08,
    /** The share of the contrasting pixels that may belong to a graphic. */
    maxGraphicFraction: 0.5,
  },
  /** Positions are fractions of the torso. */
  graphic: {
    /** Hysteresis: `quantile` of a region must lie well beyond a shading distance of 1. */
    region: { minPixelCount: 3, quantile: 0.8, minShadingDistance: 1.35 },
    /** A known graphic that seems to cover less is a line drawing, which needs more sensitivity. */
    faint: { maxFraction: 0.025, sensitivity: 1.7 },
    outlineWidth: 5,
    /** Fastenings and pockets cover less of a garment. */
    minFraction: { flatTop: 0.01, worn: 0.08 },
    chest: { top: 0.19, bottom: 0.82, halfWidth: 0.42, maxOutlineFraction: 0.04 },
    zip: { minHeight: 0.12, minAspectRatio: 3 },
    fold: { maxThickness: 3.5, minLength: 7, maxShadingDistance: 1.5 },
    /** A narrower or sparser set of regions is a zip, buttons or drawstrings. */
    spread: { outlierFraction: 0.05, minAspectRatio: 0.25, minDensity: 0.07 },
    /** The width of the plain fabric along the outline. */
    marginWidth: 0.13,
    /** A large graphic covers this share inside the margin, and this multiple of its share of it. */
    minLargeCoverage: 0.25,
    minCoverageRatio: 3,
    /** A label or the lining shows above this depth. */
    necklineDepth: 0.14,
    minInsideFraction: 0.6,
  },
  graphicPanel: {
    outlierFraction: 0.01,
    maxEnlargement: 1.5,
    /** A wider graphic, as a fraction of the torso, is a band that runs under the arms. */
    minBandWidth: 0.9,
    /** Thin strokes never fill a cell, so coverage is relative to the cell at this quantile. */
    fullCellQuantile: 0.8,
    minCellCoverage: 0.3,
    minOpaqueCoverage: 0.6,
    inkRanks: [0.3, 1] as FractionRange,
    hueWeight: 3,
    minColorDistance: 0.07,
  },
};
