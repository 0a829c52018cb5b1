/**
 * Species whose silhouettes a child cannot tell apart, by group id. The quiz never offers two members of a group in
 * one silhouette question. A species belongs to at most one group.
 */
export const SILHOUETTE_GROUPS: Readonly<Record<string, readonly string[]>> = {
  chalcosoma: ['chalcosoma-atlas', 'chalcosoma-chiron'],
  cyclommatus: ['cyclommatus-elaphus', 'cyclommatus-metallifer'],
  hexarthrius: ['hexarthrius-mandibularis', 'hexarthrius-parryi'],
  lucanus: ['lucanus-cervus', 'lucanus-elaphus', 'lucanus-maculifemoratus'],
  dorcus: ['dorcus-alcides', 'dorcus-hopei', 'dorcus-rectus', 'dorcus-titanus'],
  'long-horned-dynastes': ['dynastes-hercules', 'dynastes-neptunus'],
  'short-horned-dynastes': ['dynastes-grantii', 'dynastes-tityus'],
  megasoma: ['megasoma-actaeon', 'megasoma-elephas', 'megasoma-mars'],
  carabus: ['carabus-auratus', 'carabus-smaragdinus'],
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
