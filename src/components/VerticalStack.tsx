import styled from 'styled-components/native';

const VerticalStack = styled.View<{$gap: number}>`
  gap: ${({$gap}) => $gap}px;
`;

export default VerticalStack;
