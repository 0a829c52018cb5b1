/** Ids of the free species that decorate the screens. */
export const FEATURED = {
  atlas: 'chalcosoma-atlas',
  giantStag: 'dorcus-titanus',
  hercules: 'dynastes-hercules',
  jewel: 'chrysochroa-fulgidissima',
  ladybird: 'coccinella-septempunctata',
  longhorn: 'rosalia-batesi',
  rainbowStag: 'phalacrognathus-muelleri',
  rhinoceros: 'trypoxylus-dichotomus',
} as const;
