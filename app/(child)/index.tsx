import { useState, type ReactNode } from 'react';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeTiles } from '../../components/home/HomeTiles';
import { useScreenFocus } from '../../components/hooks/useScreenFocus';
import { LanguageSheet } from '../../components/language/LanguageSheet';
import { ChildScreen } from '../../components/ui/ChildScreen';

export default function HomeScreen(): ReactNode {
  const [isSheetOpen, setSheetOpen] = useState(false);
  useScreenFocus();
  return (
    <ChildScreen scene="home" header={<HomeHeader onLanguagePress={() => setSheetOpen(true)} />}>
      <HomeTiles />
      {isSheetOpen && <LanguageSheet onClose={() => setSheetOpen(false)} />}
    </ChildScreen>
  );
}
