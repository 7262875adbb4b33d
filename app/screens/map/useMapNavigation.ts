import { useNavigation } from '@react-navigation/native';

import type { TabScreenProps } from '../../navigation/routes';

export const useMapNavigation = useNavigation<TabScreenProps<'Map'>['navigation']>;
