import type { MotifName } from './motifs';

export interface Species {
  id: string;
  category: 'stag' | 'rhinoceros' | 'jewel' | 'longhorn' | 'ground' | 'other';
  sizeMm: { max: number };
}

const CATEGORY_MOTIFS: Record<Species['category'], MotifName[]> = {
  stag: ['mandibleClack'],
  rhinoceros: ['wingBuzz'],
  jewel: ['sparkle'],
  longhorn: ['squeak'],
  ground: ['footsteps'],
  other: ['wingBuzz'],
};

/** Species whose behaviour or appearance calls for more than the motif of their category. */
export const SPECIES_MOTIFS: Record<string, MotifName[]> = {
  'dynastes-hercules': ['hiss', 'wingBuzz'],
  'chalcosoma-atlas': ['mandibleClack', 'wingBuzz'],
  'trypoxylus-dichotomus': ['wingBuzz', 'hiss'],
  'phalacrognathus-muelleri': ['mandibleClack', 'sparkle'],
  'rosalia-batesi': ['squeak', 'sparkle'],
  'coccinella-septempunctata': ['footsteps', 'wingBuzz'],
  'mormolyce-phyllodes': ['footsteps', 'pluckedStrings'],
  'trachelophorus-giraffa': ['munch', 'rolling'],
  'dorcus-hopei': ['footsteps', 'mandibleClack'],
  'dorcus-rectus': ['mandibleClack', 'footsteps'],
  'prosopocoilus-inclinatus': ['wingBuzz', 'mandibleClack'],
  'lucanus-maculifemoratus': ['mandibleClack', 'wingBuzz'],
  'lucanus-cervus': ['wingBuzz', 'mandibleClack'],
  'cyclommatus-metallifer': ['mandibleClack', 'sparkle'],
  'cyclommatus-elaphus': ['mandibleClack', 'sparkle'],
  'allotopus-rosenbergi': ['mandibleClack', 'sparkle'],
  'mesotopus-tarandus': ['vibration', 'mandibleClack'],
  'lamprima-adolphinae': ['mandibleClack', 'sparkle'],
  'chiasognathus-grantii': ['mandibleClack', 'squeak'],
  'homoderus-mellyi': ['footsteps', 'mandibleClack'],
  'odontolabis-burmeisteri': ['mandibleClack', 'footsteps'],
  'prosopocoilus-zebra': ['mandibleClack', 'footsteps'],
  'platycerus-delicatulus': ['mandibleClack', 'sparkle'],
  'lucanus-elaphus': ['mandibleClack', 'wingBuzz'],
  'neolucanus-swinhoei': ['footsteps', 'mandibleClack'],
  'sinodendron-cylindricum': ['footsteps', 'munch'],
  'colophon-primosi': ['footsteps', 'mandibleClack'],
  'chalcosoma-chiron': ['wingBuzz', 'mandibleClack'],
  'dynastes-neptunus': ['mandibleClack', 'wingBuzz'],
  'dynastes-grantii': ['wingBuzz', 'munch'],
  'megasoma-elephas': ['wingBuzz', 'munch'],
  'megasoma-actaeon': ['footsteps', 'wingBuzz'],
  'eupatorus-birmanicus': ['footsteps', 'wingBuzz'],
  'xylotrupes-gideon': ['hiss', 'wingBuzz'],
  'golofa-porteri': ['wingBuzz', 'mandibleClack'],
  'augosoma-centaurus': ['wingBuzz', 'mandibleClack'],
  'strategus-aloeus': ['footsteps', 'wingBuzz'],
  'allomyrina-pfeifferi': ['wingBuzz', 'munch'],
  'eophileurus-chinensis': ['footsteps', 'munch'],
  'diloboderus-abderus': ['footsteps'],
  'chalcophora-japonica': ['munch', 'sparkle'],
  'euchroma-giganteum': ['wingBuzz', 'sparkle'],
  'julodis-cirrosa': ['wingBuzz', 'sparkle'],
  'agrilus-planipennis': ['munch', 'sparkle'],
  'capnodis-tenebrionis': ['munch', 'sparkle'],
  'titanus-giganteus': ['hiss', 'mandibleClack'],
  'acrocinus-longimanus': ['footsteps', 'squeak'],
  'macrodontia-cervicornis': ['mandibleClack', 'squeak'],
  'callipogon-relictus': ['mandibleClack', 'squeak'],
  'xylotrechus-chinensis': ['squeak', 'wingBuzz'],
  'aromia-moschata': ['squeak', 'sparkle'],
  'carabus-blaptoides': ['footsteps', 'munch'],
  'cicindela-chinensis': ['footsteps', 'sparkle'],
  'pheropsophus-jessoensis': ['footsteps', 'pop'],
  'carabus-auratus': ['footsteps', 'sparkle'],
  'carabus-smaragdinus': ['footsteps', 'sparkle'],
  'manticora-latipennis': ['footsteps', 'mandibleClack'],
  'anthia-duodecimguttata': ['footsteps', 'mandibleClack'],
  'scarabaeus-sacer': ['rolling'],
  'nipponoluciola-cruciata': ['glow'],
  'cybister-chinensis': ['bubbles'],
  'cetonia-aurata': ['wingBuzz', 'sparkle'],
  'melolontha-melolontha': ['wingBuzz', 'munch'],
  'chrysina-resplendens': ['sparkle'],
  'cheirotonus-formosanus': ['footsteps', 'wingBuzz'],
  'eupholus-schoenherrii': ['munch', 'sparkle'],
  'rhynchophorus-ferrugineus': ['wingBuzz', 'munch'],
  'leptinotarsa-decemlineata': ['munch'],
  'phanaeus-vindex': ['sparkle', 'wingBuzz'],
  'sagra-buqueti': ['footsteps', 'sparkle'],
  'pyrophorus-noctilucus': ['click', 'glow'],
  'aspidimorpha-indica': ['sparkle'],
  'meloe-proscarabaeus': ['footsteps', 'munch'],
  'onymacris-unguicularis': ['footsteps', 'droplets'],
};

/** Returns the motifs of a species in playing order. */
export function getMotifNames({ id, category }: Species): MotifName[] {
  return SPECIES_MOTIFS[id] ?? CATEGORY_MOTIFS[category];
}
