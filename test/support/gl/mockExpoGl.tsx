import {Component} from 'react';
import {View} from 'react-native';
import {createStubContext} from '../../../dev/gl/createStubContext';

export class GLView extends Component {
  componentDidMount() {
    this.props.onContextCreate(GLView.createContext());
  }

  static createContext() {
    return createStubContext();
  }

  render() {
    return <View {...this.props} />;
  }
}
