import { DeleteAccountScreen } from '@/features/account/DeleteAccountScreen';

export default DeleteAccountScreen;
