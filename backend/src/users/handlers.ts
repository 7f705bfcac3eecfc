import { setPhoto } from './photos';
import { addSport, saveProfile } from './profile';

export const userHandlers = { addSport, saveProfile, setPhoto };
