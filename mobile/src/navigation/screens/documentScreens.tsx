import { translate } from '@/lang/i18n'
import { RootStack } from '@/navigation/RootStack'
import { DocumentCameraScreen } from '@/screens/documents/camera/DocumentCameraScreen'
import { DocumentDetailScreen } from '@/screens/documents/detail/DocumentDetailScreen'
import { EditDocumentScreen } from '@/screens/documents/edit/EditDocumentScreen'
import { RequestDocumentScreen } from '@/screens/documents/request/RequestDocumentScreen'
import { UploadDocumentScreen } from '@/screens/documents/upload/UploadDocumentScreen'
import { DocumentsScreen } from '@/screens/documents/vault/DocumentsScreen'
import { DocumentViewerScreen } from '@/screens/documents/viewer/DocumentViewerScreen'
import { NewPropertyQueryScreen } from '@/screens/propertyQueries/NewPropertyQueryScreen'
import { PropertyQueriesScreen } from '@/screens/propertyQueries/PropertyQueriesScreen'
import { PropertyQueryThreadScreen } from '@/screens/propertyQueries/thread/PropertyQueryThreadScreen'

export const documentTabs = {
  Documents: DocumentsScreen,
  PropertyQueries: PropertyQueriesScreen,
}

export const documentScreens = (
  <>
    <RootStack.Screen
      name="DocumentDetail"
      component={DocumentDetailScreen}
      options={{ title: translate('documents.detail.title') }}
    />
    <RootStack.Screen
      name="DocumentViewer"
      component={DocumentViewerScreen}
      options={({ route }) => ({ title: route.params.title })}
    />
    <RootStack.Screen
      name="EditDocument"
      component={EditDocumentScreen}
      options={{ title: translate('documents.edit.title') }}
    />
    <RootStack.Screen
      name="UploadDocument"
      component={UploadDocumentScreen}
      options={({ route }) => ({
        title: translate(
          route.params.documentId ? 'documents.upload.versionTitle' : 'documents.upload.title',
        ),
      })}
    />
    <RootStack.Screen
      name="DocumentCamera"
      component={DocumentCameraScreen}
      options={{ title: translate('files.camera.title') }}
    />
    <RootStack.Screen
      name="RequestDocument"
      component={RequestDocumentScreen}
      options={{ title: translate('documents.request.title') }}
    />
    <RootStack.Screen
      name="NewPropertyQuery"
      component={NewPropertyQueryScreen}
      options={{ title: translate('propertyQueries.form.screenTitle') }}
    />
    <RootStack.Screen
      name="PropertyQueryThread"
      component={PropertyQueryThreadScreen}
      options={{ title: translate('propertyQueries.thread.screenTitle') }}
    />
  </>
)
