import UserDetail from './UserDetail';

const UserDetailRoute = ({route}) => <UserDetail id={route.params.id} />;

export default UserDetailRoute;
