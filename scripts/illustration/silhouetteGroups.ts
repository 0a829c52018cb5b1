/**
 * Species whose silhouettes a child cannot tell apart, by group id. The quiz never offers two members of a group in
 * one silhouette question. A species belongs to at most one group.
 */
export const SILHOUETTE_GROUPS: Readonly<Record<string, readonly string[]>> = {
  chalcosoma: ['chalcosoma-atlas', 'chalcosoma-chiron'],
  cyclommatus: ['cyclommatus-elaphus', 'cyclommatus-metallifer'],
  hexarthrius: ['hexarthrius-mandibularis', 'hexarthrius-parryi'],
  lucanus: ['lucanus-cervus', 'lucanus-elaphus', 'lucanus-maculifemoratus'],
  'plain-stags': [
    'dorcus-alcides',
    'dorcus-hopei',
    'dorcus-rectus',
    'dorcus-titanus',
    'odontolabis-burmeisteri',
    'odontolabis-siva',
    'phalacrognathus-muelleri',
    'prosopocoilus-astacoides',
    'prosopocoilus-zebra',
  ],
  'short-jawed-stags': ['neolucanus-swinhoei', 'platycerus-delicatulus'],
  'stocky-stags': ['allotopus-rosenbergi', 'mesotopus-tarandus'],
  'spiked-rhinoceroses': ['beckius-beccarii', 'eupatorus-gracilicornis'],
  'small-rhinoceroses': ['allomyrina-pfeifferi', 'diloboderus-abderus', 'oryctes-nasicornis'],
  chafers: ['cetonia-aurata', 'chrysina-resplendens', 'eophileurus-chinensis', 'goliathus-goliatus'],
  discs: ['aspidimorpha-indica', 'coccinella-septempunctata', 'leptinotarsa-decemlineata'],
  'long-horned-dynastes': ['dynastes-hercules', 'dynastes-neptunus'],
  'short-horned-dynastes': ['dynastes-grantii', 'dynastes-tityus'],
  megasoma: ['megasoma-actaeon', 'megasoma-elephas', 'megasoma-mars'],
  'running-beetles': [
    'anthia-duodecimguttata',
    'carabus-auratus',
    'carabus-smaragdinus',
    'cicindela-chinensis',
    'pheropsophus-jessoensis',
  ],
  'jewel-beetles': [
    'agrilus-planipennis',
    'capnodis-tenebrionis',
    'chalcophora-japonica',
    'chrysochroa-buqueti',
    'chrysochroa-fulgidissima',
    'euchroma-giganteum',
    'julodis-cirrosa',
    'megaloxantha-bicolor',
    'sternocera-aequisignata',
    'temognatha-alternata',
  ],
  'mid-sized-longhorns': [
    'anoplophora-chinensis',
    'aromia-moschata',
    'batocera-lineolata',
    'cerambyx-cerdo',
    'paraglenea-fortunei',
    'purpuricenus-temminckii',
    'rosalia-batesi',
    'xylotrechus-chinensis',
  ],
};

/** A species outside every group is a group of its own. */
export function getSilhouetteGroupId(speciesId: string): string {
  return Object.keys(SILHOUETTE_GROUPS).find((groupId) => SILHOUETTE_GROUPS[groupId].includes(speciesId)) ?? speciesId;
}
