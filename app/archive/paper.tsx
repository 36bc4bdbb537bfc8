export { PaperScreen as default } from '@/components/archive/PaperScreen'
