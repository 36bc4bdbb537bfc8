export { LinkScreen as default } from '@/components/archive/LinkScreen'
