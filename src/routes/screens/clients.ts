import { ClientDetailScreen } from '../../pages/clients/ClientDetailScreen';
import { ClientEditorScreen } from '../../pages/clients/ClientEditorScreen';
import { ClientsScreen } from '../../pages/clients/ClientsScreen';
import { ImportClientsScreen } from '../../pages/clients/import/ImportClientsScreen';
import type { AreaScreens } from '../types';

export const clientsScreens: AreaScreens = {
  tabs: { Clients: ClientsScreen },
  staff: {
    ClientDetail: ClientDetailScreen,
    ClientEditor: ClientEditorScreen,
    ImportClients: ImportClientsScreen,
  },
};
