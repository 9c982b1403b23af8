import type { Route } from './defineRoute.js'
import { accountRoutes } from './accountRoutes.js'
import { authRoutes } from './authRoutes.js'
import { checklistRoutes } from './checklistRoutes.js'
import { deadlineRoutes } from './deadlineRoutes.js'
import { documentRoutes } from './documentRoutes.js'
import { feedRoutes } from './feedRoutes.js'
import { healthRoutes } from './healthRoutes.js'
import { holidayRoutes } from './holidayRoutes.js'
import { inviteRoutes } from './inviteRoutes.js'
import { memberRoutes } from './memberRoutes.js'
import { privacyRoutes } from './privacyRoutes.js'
import { propertyQueryRoutes } from './propertyQueryRoutes.js'
import { settlementRoutes } from './settlementRoutes.js'
import { stageRoutes } from './stageRoutes.js'
import { syncRoutes } from './syncRoutes.js'
import { taskRoutes } from './taskRoutes.js'
import { taskUpdateRoutes } from './taskUpdateRoutes.js'

/** Express tries the routes in order, so those that the app requests most often come first. */
export const routes: Route[] = [
  ...feedRoutes,
  ...syncRoutes,
  ...deadlineRoutes,
  ...settlementRoutes,
  ...taskRoutes,
  ...taskUpdateRoutes,
  ...stageRoutes,
  ...documentRoutes,
  ...propertyQueryRoutes,
  ...checklistRoutes,
  ...holidayRoutes,
  ...memberRoutes,
  ...inviteRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...privacyRoutes,
  ...healthRoutes,
]
