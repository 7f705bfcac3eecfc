import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { connectAdminSdk } from '../../dev/connectAdminSdk';

const adminApp = connectAdminSdk();

afterAll(async () => {
  await getFirestore(adminApp).terminate();
  await deleteApp(adminApp);
});
