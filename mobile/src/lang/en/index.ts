import { account } from './account'
import { activity } from './activity'
import { auth } from './auth'
import { checklists } from './checklists'
import { common } from './common'
import { deadlines } from './deadlines'
import { device } from './device'
import { documents } from './documents'
import { email } from './email'
import { files } from './files'
import { legal } from './legal'
import { members } from './members'
import { notifications } from './notifications'
import { notSaved } from './notSaved'
import { propertyQueries } from './propertyQueries'
import { settlements } from './settlements'
import { stages } from './stages'
import { sync } from './sync'
import { tasks } from './tasks'
import { taskUpdates } from './taskUpdates'
import { time } from './time'
import { workingDays } from './workingDays'

export const en = {
  account,
  activity,
  auth,
  checklists,
  common,
  deadlines,
  device,
  documents,
  files,
  email,
  legal,
  members,
  notifications,
  notSaved,
  propertyQueries,
  settlements,
  stages,
  sync,
  tasks,
  taskUpdates,
  time,
  workingDays,
}
