import { use } from 'react';
import { ViewportContext, type Viewport } from '../providers/AppFrame';

export function useViewport(): Viewport {
  const viewport = use(ViewportContext);
  if (!viewport) throw new Error('useViewport was called outside AppFrame');
  return viewport;
}
