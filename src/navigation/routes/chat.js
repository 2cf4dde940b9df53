import { ChatScreen } from '../../screens/Chat/ChatScreen';
import { Routes } from '../routeNames';

export const chatRoutes = [{ name: Routes.Chat, component: ChatScreen, path: 'chat' }];
